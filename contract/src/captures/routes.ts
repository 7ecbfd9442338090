import { z } from 'zod';
import { route } from '../api/route';
import { ById, Done, Id, PageQuery, pageOf } from '../api/values';
import { CAPTURE_SOURCES, CaptureJob } from './models';

export const captureRoutes = {
  captures: {
    list: route(
      'member',
      'GET',
      '/captures',
      'My unfinished captures, oldest first, with the saved ones of their batches',
    )
      .input(PageQuery.extend({ batchId: Id.optional().describe('This batch alone, finished or not') }))
      .output(pageOf(CaptureJob)),
    get: route('member', 'GET', '/captures/{id}', 'One of my captures')
      .input(
        ById.extend({
          wait: z.int().min(0).max(10).default(0).describe('Seconds to wait for recognition to end'),
        }),
      )
      .output(CaptureJob),
    retry: route('member', 'POST', '/captures/{id}/retry', 'Queue a failed capture again')
      .input(ById)
      .output(CaptureJob),
    discard: route('member', 'DELETE', '/captures/{id}', 'Drop a capture without saving a card')
      .input(ById)
      .output(Done),
  },
};

export const captureFileRoutes = {
  uploadCapture: route('member', 'POST', '/captures', 'Upload a card photo for recognition')
    .input(
      z.object({
        image: z.file(),
        id: Id.optional(),
        batchId: Id.optional(),
        source: z.enum(CAPTURE_SOURCES).default('camera'),
      }),
    )
    .output(CaptureJob),
};
