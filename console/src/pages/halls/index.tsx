/** The routes under `halls` and `corrections`. */
export const hallRoutes = <></>;
