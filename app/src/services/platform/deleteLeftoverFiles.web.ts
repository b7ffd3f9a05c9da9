/** The web app writes no temporary files. */
export function deleteLeftoverFiles(): void {}
