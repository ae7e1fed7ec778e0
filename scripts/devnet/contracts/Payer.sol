// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.24;

import "Token.sol";

contract Doomed {
    constructor() payable {}

    function end(address payable heir) external {
        selfdestruct(heir);
    }
}

/// Pays from inside a transaction, as an exchange's wallet contract does.
contract Payer {
    address private plannedReceiver;
    uint256 private plannedUnits;

    function forward(address to) external payable {
        pay(to, msg.value);
    }

    function bequeath(address payable to) external payable {
        (new Doomed{value: msg.value}()).end(to);
    }

    /// Each receiver gets an equal share of the coin, and `units` of the token.
    function share(address[] calldata receivers, Token token, uint256 units) external payable {
        token.mint(address(this), units * receivers.length);
        for (uint256 i = 0; i < receivers.length; i++) {
            pay(receivers[i], msg.value / receivers.length);
            token.transfer(receivers[i], units);
        }
    }

    function plan(address to, uint256 units) external {
        (plannedReceiver, plannedUnits) = (to, units);
    }

    /// What this pays depends on the plan that was mined before it.
    function payAsPlanned() external payable {
        pay(plannedReceiver, plannedUnits);
    }

    function pay(address to, uint256 units) private {
        (bool paid, ) = to.call{value: units}("");
        require(paid);
    }
}
