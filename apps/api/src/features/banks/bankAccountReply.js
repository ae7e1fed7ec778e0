import { id, object, text, time } from '@crypto-naira/shared/schemas/replyFields';

export const bankDetails = {
    bankCode: text,
    bankName: text,
    accountNumber: text,
    accountName: text,
};
export const BankAccount = object({ id, userId: id, ...bankDetails, createdAt: time });
