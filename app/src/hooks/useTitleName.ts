import { describeTitle } from "@textbook-tracker/domain";
import { strings } from "../constants/strings";
import { useDirectory } from "./useRecords";

export function useTitleName(): (titleId: string) => string {
  const { titles } = useDirectory();
  return (titleId) => {
    const title = titles.get(titleId);
    return title ? describeTitle(title) : strings.tracking.unknownTitle;
  };
}
