export { BarcodeCamera } from "./BarcodeCamera";
export { CodeEntry } from "./CodeEntry";
export { BOOK_FORMATS, type CodeFormat } from "./feed";
export { type FeedbackKind, playFeedback } from "./feedback";
