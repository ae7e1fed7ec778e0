// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.24;

import "Token.sol";

/// Calls that seem to pay `to`, and leave it with nothing.
contract Trickster {
    event Transfer(address indexed from, address indexed to, uint256 indexed collectible);

    function payThenRevert(address to, Token token) external payable {
        (bool paid, ) = to.call{value: msg.value}("");
        token.mint(to, 1e6);
        require(!paid);
    }

    /// The transaction succeeds, and so does the payment. The call between them fails.
    function payUnderFailedCall(address to, Token token) external payable {
        try this.payThenRevert{value: msg.value}(to, token) {} catch {}
    }

    function payMoreThanHeld(address to) external payable returns (bool paid) {
        (paid, ) = to.call{value: address(this).balance + 1}("");
    }

    function callCode(address to) external payable {
        assembly {
            pop(callcode(gas(), to, callvalue(), 0, 0, 0, 0))
        }
    }

    function delegateCall(address to) external payable returns (bool called) {
        (called, ) = to.delegatecall("");
    }

    function sendCollectible(address to) external payable {
        emit Transfer(msg.sender, to, 1e18);
    }
}
