export const privateStorage = localStorage;
