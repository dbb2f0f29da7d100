const NOTHING = { ref: undefined, hovering: false };

/** A phone has nothing to drag files from: see the web twin. */
export const useFileDrop = () => NOTHING;
