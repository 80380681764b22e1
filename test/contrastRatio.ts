/** The WCAG 2 formula, written independently of src/pdf/brandPalette. */
export function calculateContrastRatio(...colors) {
  const luminances = colors.map((color) => {
    const [red, green, blue] = [...Buffer.from(color.slice(1), 'hex')]
      .map((byte) => byte / 255)
      .map((value) => (value > 0.04045 ? Math.pow((value + 0.055) / 1.055, 2.4) : value / 12.92));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  });
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
