import { z } from 'zod';
import { route } from '../api/route';
import { ById, Done, PageQuery, RequiredText, ShortText, pageOf } from '../api/values';
import { MediaKey } from '../media/models';
import { FormFile, FormFolder } from './models';

export const formRoutes = {
  forms: {
    folders: route('member', 'GET', '/forms/folders', 'The folders of the forms library').output(
      pageOf(FormFolder),
    ),
    list: route('member', 'GET', '/forms', 'Files, newest first')
      .input(PageQuery.extend({ folder: ShortText.optional() }))
      .output(pageOf(FormFile)),
    create: route(
      'member',
      'POST',
      '/forms',
      'Put an uploaded file in a folder; a repeat gives the first result',
    )
      .input(z.object({ key: MediaKey, folder: RequiredText }))
      .output(FormFile),
    delete: route('member', 'DELETE', '/forms/{id}', 'Delete a file, as its uploader or an admin')
      .input(ById)
      .output(Done),
  },
};
