export const tillCalls = {};
