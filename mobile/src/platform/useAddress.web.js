// The router's own copy is decoded once too often, which turns a typed "%25" into "%".
export const useAddress = () => window.location.pathname + window.location.search;
