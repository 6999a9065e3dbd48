import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { restoreData } from "@/db/queries/restore-data";
import { parseExport, validateExportSize } from "@/domain/export/parse-export";
import type { ExportContents } from "@/domain/export/schemas";
import { assertValid, RuleError } from "@/domain/rule-error";
import type { PickedFile } from "@/services/data-files";
import { playHaptic } from "@/services/haptics";
import { updateSettings } from "@/stores/settings-store";
import { setSosSession } from "@/stores/sos-store";

import { useBlockingMutation } from "./use-blocking-mutation";
import { useServices } from "./use-services";
import { useShowToast } from "./use-show-toast";
import { useSubmit } from "./use-write";

const READ_FAILED_MESSAGE =
  "Wane couldn’t open this file. Check that it’s a Wane export and is saved on this phone.";

export type PickedExport = { fileName: string; contents: ExportContents };

async function readExport(file: PickedFile): Promise<PickedExport> {
  try {
    assertValid(validateExportSize(file.byteCount));
    return { fileName: file.name, contents: parseExport(await file.readText()) };
  } finally {
    file.deleteCopy();
  }
}

/** Picks and validates a file, and writes nothing. Cancelling keeps the earlier choice. */
export function usePickExport() {
  const { dataFiles } = useServices();
  const [pickedExport, setPickedExport] = useState<PickedExport | null>(null);
  const { mutate, isPending, error } = useBlockingMutation(async () => {
    const file = await dataFiles.pickFile();
    if (!file) return;
    setPickedExport(null);
    setPickedExport(await readExport(file));
  });

  return {
    pickedExport,
    pickExport: () => mutate(),
    isPicking: isPending,
    errorMessage: error && (error instanceof RuleError ? error.message : READ_FAILED_MESSAGE),
  };
}

/** Replaces the data and the portable settings, then opens Home. */
export function useRestoreData() {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { submit, errorMessage } = useSubmit();

  const { mutate, isPending } = useBlockingMutation((contents: ExportContents) => {
    if (!submit((database, { now }) => restoreData(database, contents, now))) return;
    setSosSession(null);
    updateSettings({ ...contents.settings, isTourDone: true });
    navigation.reset({ routes: [{ name: "Main" }] });
    playHaptic("success");
    showToast("Your data is restored.");
  });
  return { restore: mutate, isRestoring: isPending, errorMessage };
}
