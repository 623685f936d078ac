import { create } from "zustand";

/** Null follows the current academic year. */
export const useYear = create<{ chosenYearId: string | null }>(() => ({ chosenYearId: null }));
