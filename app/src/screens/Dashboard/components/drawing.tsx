export { default as Bars } from "./ClassBars";

export const canDraw = (): boolean => true;
