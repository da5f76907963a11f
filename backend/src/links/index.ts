import {linkRoots, linkTo, type LinkPage} from '@steka/core';
import type {Feature, PageInput, WrittenPage} from '../platform/index.ts';
import {bodyOf, headOf} from './page.ts';
import {
  previewHall,
  previewInvite,
  previewMatch,
  type Preview,
} from './previews.ts';
import {style} from './style.ts';

function linkPage(
  page: LinkPage,
  key: string,
  load: (input: PageInput) => Promise<Preview>,
): WrittenPage {
  return {
    path: `/${linkRoots[page]}/:${key}`,
    style,
    async write(input) {
      const {params, publicUrl} = input;
      const preview = await load(input);
      const url = linkTo(publicUrl, page, params[key] ?? '');
      return {
        locale: preview.locale,
        head: headOf(preview, url, publicUrl).markup,
        body: bodyOf(preview).markup,
      };
    },
  };
}

/** A shared link shows its subject in a chat's preview, and in the browser before the app's script has come. */
export const linkFeature: Feature = {
  routes: [],
  pages: [
    linkPage('match', 'id', previewMatch),
    linkPage('hall', 'id', previewHall),
    linkPage('invite', 'code', previewInvite),
  ],
};
