export * from "./directory";
export * from "./figures";
export * from "./records";
export * from "./shipments";
export * from "./signIn";
