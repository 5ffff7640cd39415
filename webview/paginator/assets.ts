export const assets = { 'harfbuzz-subset.wasm': 'harfbuzzjs/dist/harfbuzz-subset.wasm' };
