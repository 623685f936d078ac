import { useIsFocused } from "@react-navigation/native";
import { classifyCode } from "@textbook-tracker/domain";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Banner } from "../../../components/UI";
import { strings } from "../../../constants/strings";
import { useWorkspace } from "../../../hooks/useRecords";
import { useTitleName } from "../../../hooks/useTitleName";
import { BarcodeCamera, CodeEntry, playFeedback } from "../../../scanner";
import { explainError } from "../../../utils/explain";
import { withBundle } from "../draft";
import type { EditDraft } from "../useDraft";

const words = strings.tracking.dispatch;

export function BundleScanner({ edit }: { edit: EditDraft }): ReactElement {
  const workspace = useWorkspace();
  const nameOf = useTitleName();
  const isFocused = useIsFocused();
  const [outcome, setOutcome] = useState<{ message: string; isAdded: boolean }>();

  function report(message: string, isAdded = false): void {
    playFeedback(isAdded ? "counted" : "flagged");
    setOutcome({ message, isAdded });
  }

  async function load(raw: string): Promise<void> {
    const { codeType, code } = classifyCode(raw);
    if (codeType === "isbn") return report(words.notALabel);
    const bundle = await workspace.findBundle(code);
    if (!bundle) return report(words.unknownCode);
    edit((draft) => {
      const isNew = !draft.manifest.some(({ label }) => label === bundle.label);
      report(
        isNew ? words.added(bundle.copies, nameOf(bundle.titleId)) : words.alreadyScanned,
        isNew,
      );
      return isNew ? withBundle(draft, bundle) : draft;
    });
  }

  const onCode = (raw: string): void =>
    void load(raw).catch((error: unknown) => report(explainError(error)));

  function onShown(raw: string, inViewWith: string[]): void {
    // The top book of a bundle often shows its ISBN beside the label.
    if (!inViewWith.length || classifyCode(raw).codeType === "bundle") onCode(raw);
  }

  return (
    <>
      <BarcodeCamera onShown={onShown} paused={!isFocused} style={styles.camera} />
      {outcome && (
        <Banner tone={outcome.isAdded ? "success" : "warning"} message={outcome.message} />
      )}
      <CodeEntry onCode={onCode} />
    </>
  );
}

const styles = StyleSheet.create({ camera: { minHeight: 200 } });
