export const stocktakeCalls = {};
