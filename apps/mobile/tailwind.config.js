const { tailwindPreset } = require('@companion/config/tailwind.ts');

module.exports = {
  content: {
    relative: true,
    files: ['./{app,src}/**/*.{ts,tsx}', '../../packages/ui/src/**/*.{ts,tsx}'],
  },
  presets: [require('nativewind/preset'), tailwindPreset],
};
