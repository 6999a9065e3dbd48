// The browser preview loads SQLite and Skia as WebAssembly from public/.
const { cpSync } = require("node:fs");

cpSync(require.resolve("sql.js/dist/sql-wasm.wasm"), "public/sql-wasm.wasm");
cpSync(require.resolve("canvaskit-wasm/bin/full/canvaskit.wasm"), "public/canvaskit.wasm");
