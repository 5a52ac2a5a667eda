/** WCAG relative luminance of a `#RRGGBB` color. */
function calculateLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linearValue =
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return sum + weight * linearValue;
  }, 0);
}

export function calculateContrast(first: string, second: string): number {
  const luminances = [first, second].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** The text color for a background that comes from data, such as a route's color. */
export function getReadableColor(background: string): 'white' | 'scrim' {
  return calculateContrast(background, '#FFFFFF') >= 4.5 ? 'white' : 'scrim';
}
