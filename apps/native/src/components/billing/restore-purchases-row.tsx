export function RestorePurchasesRow() {
  return null;
}
