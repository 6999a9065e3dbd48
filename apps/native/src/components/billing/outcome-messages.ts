import type { PurchaseOutcome, RestoreOutcome } from "@/hooks/use-billing";

export type OutcomeMessage = { text: string; tone: "success" | "muted" | "danger" };

// A cancellation is the user's own choice, so its message is null.
const SHARED_MESSAGES = {
  cancelled: null,
  offline: {
    text: "The store can’t be reached. Check your connection, then try again.",
    tone: "danger",
  },
  unavailable: { text: "The store isn’t available right now. Try again later.", tone: "danger" },
} as const;

export const PURCHASE_MESSAGES: Record<PurchaseOutcome, OutcomeMessage | null> = {
  ...SHARED_MESSAGES,
  purchased: { text: "Premium is on. Thank you.", tone: "success" },
  awaitingApproval: {
    text: "Your purchase is waiting for approval. Premium starts once the store confirms it.",
    tone: "muted",
  },
  failed: {
    text: "The purchase didn’t go through. Check your payment method.",
    tone: "danger",
  },
};

export const RESTORE_MESSAGES: Record<RestoreOutcome, OutcomeMessage | null> = {
  ...SHARED_MESSAGES,
  restored: { text: "Your purchase is restored.", tone: "success" },
  nothingToRestore: {
    text: "Nothing to restore. Check that you’re signed in to the store account you bought with.",
    tone: "muted",
  },
  failed: { text: "The store couldn’t check your purchases. Try again later.", tone: "danger" },
};
