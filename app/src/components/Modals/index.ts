export { ConfirmSheet } from "./ConfirmSheet";
export { Sheet } from "./Sheet";
