import { Modal, Pressable, StyleSheet, Text, View } from "react-native";

import type { Product } from "@/domain/products";

type StoreSheetProps = { product: Product; onAnswer: (isConfirmed: boolean) => void };

/** Stands in for the system's purchase sheet, so it does not follow the app's theme. */
export function StoreSheet({ product, onAnswer }: StoreSheetProps) {
  const trialText = product.trialDays === null ? "" : ` after ${product.trialDays} days free`;
  return (
    <Modal transparent aria-label="Test store" onRequestClose={() => onAnswer(false)}>
      <View style={styles.backdrop}>
        <View style={styles.sheet}>
          <Text style={styles.caption}>Test store. Nothing is charged.</Text>
          <Text role="heading" style={styles.title}>
            Wane Premium, {product.id}
          </Text>
          <Text style={styles.price}>{product.priceText + trialText}</Text>
          <Pressable
            role="button"
            style={[styles.button, styles.confirmButton]}
            onPress={() => onAnswer(true)}
          >
            <Text style={[styles.buttonLabel, styles.confirmLabel]}>Confirm purchase</Text>
          </Pressable>
          <Pressable role="button" style={styles.button} onPress={() => onAnswer(false)}>
            <Text style={styles.buttonLabel}>Cancel</Text>
          </Pressable>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: "flex-end", backgroundColor: "#00000080" },
  sheet: {
    gap: 6,
    padding: 24,
    paddingBottom: 34,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: "#FFFFFF",
  },
  caption: { fontSize: 13, color: "#5C5C66" },
  title: { fontSize: 22, fontWeight: "700", color: "#111114" },
  price: { marginBottom: 16, fontSize: 17, color: "#111114" },
  button: { minHeight: 52, alignItems: "center", justifyContent: "center", borderRadius: 14 },
  confirmButton: { backgroundColor: "#0A5CD6" },
  buttonLabel: { fontSize: 17, fontWeight: "600", color: "#0A5CD6" },
  confirmLabel: { color: "#FFFFFF" },
});
