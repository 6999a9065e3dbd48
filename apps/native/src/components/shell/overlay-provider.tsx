import { HeroUINativeProvider } from "heroui-native/provider";
import type { PropsWithChildren } from "react";

import { useScreenPadding } from "../ui/screen";

const HEADER_HEIGHT = 66;

/** Hosts dialogs and toasts. A toast sits beneath the header, so it never covers SOS or Close. */
export function OverlayProvider({ children }: PropsWithChildren) {
  const top = useScreenPadding().paddingTop + HEADER_HEIGHT;
  return (
    <HeroUINativeProvider
      config={{ toast: { insets: { top } }, devInfo: { stylingPrinciples: false } }}
    >
      {children}
    </HeroUINativeProvider>
  );
}
