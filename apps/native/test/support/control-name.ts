/** A string matches a control's whole name, or its label before the details: "Currency, USD". */
export function matchName(name: string | RegExp): RegExp {
  if (name instanceof RegExp) return name;
  return new RegExp(`^${name.replace(/[$()*+.?[\\\]^{|}/]/g, "\\$&")}(,|$)`);
}
