export const purchasingCalls = {};
