export const mapAvailable = true;
