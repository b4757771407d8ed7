/** The German grid's average emissions, which green electricity avoids. */
export const GRID_CO2_G_PER_KWH = 380;

/** The CO₂ that energyWh of green electricity saves, to the gram. */
export function calculateCo2SavedKg(energyWh) {
  return Math.round((energyWh * GRID_CO2_G_PER_KWH) / 1000) / 1000;
}
