import { consignmentNumber, describeTitle, type Consignment } from "@textbook-tracker/domain";
import { strings } from "../../constants/strings";
import type { Directory } from "../../sync/records";

export function nameOfTitle(titles: Directory["titles"], titleId: string): string {
  const title = titles.get(titleId);
  return title ? describeTitle(title) : strings.receiving.unknownTitle;
}

export const nameOfConsignment = ({ id, from }: Consignment): string =>
  strings.receiving.from(consignmentNumber(id), from.name);
