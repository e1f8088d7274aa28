// A phone keeps the layout of covered screens by itself.
export {};
