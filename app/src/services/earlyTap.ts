/** Whether the button of a link's page was tapped before the app could answer it. Only a browser has such a page. */
export const takeEarlyTap = (): boolean => false;
