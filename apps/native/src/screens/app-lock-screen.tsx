import FingerPrintIcon from "@hugeicons/core-free-icons/FingerPrintIcon";
import SquareLock02Icon from "@hugeicons/core-free-icons/SquareLock02Icon";
import { Platform } from "react-native";

import { IconScene } from "@/components/art/night-scene";
import { ListGroup, SwitchRow } from "@/components/ui/list";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Text } from "@/components/ui/text";
import { useEnableAppLock } from "@/hooks/use-app-lock";
import { updateSettings, useSettingsStore } from "@/stores/settings-store";

const PREVIEW_TEXT =
  Platform.OS === "android"
    ? "The lock also hides Wane in the app switcher and blocks screenshots."
    : "The lock also blurs Wane in the app switcher.";

export function AppLockScreen() {
  const isEnabled = useSettingsStore((settings) => settings.isAppLockEnabled);
  const enable = useEnableAppLock();

  return (
    <Screen header={<ScreenHeader title="App lock" />}>
      <IconScene icon={FingerPrintIcon} height={190} />
      <Text role="heading" variant="title" className="pt-2">
        For your eyes only.
      </Text>
      <Text tone="muted">
        Ask for your face, fingerprint or passcode each time Wane opens. {PREVIEW_TEXT}
      </Text>
      <ListGroup>
        <SwitchRow
          label="Lock Wane"
          icon={SquareLock02Icon}
          isOn={isEnabled}
          onChange={(isOn) =>
            isOn ? enable.mutate() : updateSettings({ isAppLockEnabled: false })
          }
        />
      </ListGroup>
      {enable.data === "unavailable" && (
        <Notice tone="danger">
          Set a passcode in your phone’s settings first, then try again.
        </Notice>
      )}
      {(enable.data === "refused" || enable.isError) && (
        <Notice tone="danger">
          Wane couldn’t confirm that it’s you, so the lock is still off.
        </Notice>
      )}
      <Notice>
        SOS and the helplines stay one tap away while Wane is locked, and show nothing about you. A
        widget is not covered by the lock.
      </Notice>
    </Screen>
  );
}
