// All values are in dp.

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = {
  pill: 6,
  input: 12,
  row: 16,
  card: 18,
  hero: 22,
  sheet: 28,
  round: 999,
};

export const sizes = { touchTarget: 44, control: 52 };
