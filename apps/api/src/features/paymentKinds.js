import { payBill } from './bills/kind.js';
import { payRequest } from './requests/kind.js';
import { buy, sellToBalance, sellToBank } from './trades/kinds.js';
import { transferToBank, transferToUser } from './transfers/kinds.js';

/** Every way that a user can move money. money/kinds.js says what a kind is. */
export const PAYMENT_KINDS = [
    sellToBank,
    sellToBalance,
    buy,
    transferToUser,
    transferToBank,
    payRequest,
    payBill,
];
