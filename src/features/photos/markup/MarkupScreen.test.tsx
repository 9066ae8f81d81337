import { fireEvent, screen } from '@testing-library/react-native';
import { buildTextShape } from '../../../../test/builders/buildMarkup';
import { buildTouchEvent } from '../../../../test/builders/buildTouchEvent';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { renderApp } from '../../../../test/renderApp';
import { type JobScenario, saveFirstJob } from '../../../../test/scenarios/JobScenario';
import { readStoredRecord } from '../../../../test/scenarios/readStoredRecord';
import { enterText, pressButton, pressControl } from '../../../../test/userActions';
import { getJobUrl } from '../../../common/navigation/routes';
import type { Markup } from '../../../domain/photo/markup';
import { saveMarkup } from '../../../store/photoThunks';

/** Opens the editor on a portrait photo of 300 × 400 dp, so that 1 dp is 2.5 markup units. */
async function openEditor(savedMarkup: Markup = []) {
  const services = createFakeServices();
  const job = await saveFirstJob(services);
  const photo = await job.addPhoto();
  await job.store.dispatch(saveMarkup(job.id, photo.id, savedMarkup));
  await renderApp({ services, url: getJobUrl(job.id) });
  await pressButton(/^Progress photo/);
  await pressButton('Mark up');
  const layout = { width: 300, height: 400 };
  fireEvent(await screen.findByLabelText('Drawing area'), 'layout', { nativeEvent: { layout } });
  return { services, job };
}

function dragFinger(start: { x: number; y: number }, end = start) {
  const drawingArea = screen.getByLabelText('Drawing area');
  fireEvent(drawingArea, 'responderGrant', buildTouchEvent(start));
  fireEvent(drawingArea, 'responderMove', buildTouchEvent(end));
  fireEvent(drawingArea, 'responderRelease');
}

async function saveAndReadMarkup({ services, id }: JobScenario) {
  await pressButton('Save');
  await screen.findByText('Seal intact');
  return (await readStoredRecord(services, id)).photos[0]?.markup;
}

it('saves a dragged shape in the chosen color', async () => {
  const { job } = await openEditor();

  await pressControl('radio', 'Circle');
  await pressControl('radio', 'Yellow');
  dragFinger({ x: 40, y: 40 }, { x: 200, y: 160 });

  expect(await saveAndReadMarkup(job)).toEqual([
    {
      type: 'circle',
      color: 'yellow',
      points: [
        { x: 100, y: 100 },
        { x: 500, y: 400 },
      ],
      text: '',
    },
  ]);
});

it('shows saved text in the viewer', async () => {
  const { job } = await openEditor();

  await pressControl('radio', 'Text');
  dragFinger({ x: 150, y: 200 });
  await enterText('Text on the photo', ' Rotten stud ');
  await pressButton('Add');
  await saveAndReadMarkup(job);

  expect(screen.getByRole('img', { name: 'Markup, Rotten stud' })).toBeOnTheScreen();
});

it('undoes the last shape of an earlier session', async () => {
  const { job } = await openEditor([buildTextShape('First'), buildTextShape('Second')]);

  await pressButton('Undo');

  expect(await saveAndReadMarkup(job)).toMatchObject([{ text: 'First' }]);
});

it('undoes Clear all', async () => {
  await openEditor([buildTextShape('First'), buildTextShape('Second')]);

  await pressButton('Clear all');
  await pressButton('Undo');

  expect(screen.getByLabelText('Markup, First, Second')).toBeOnTheScreen();
});

it('asks before Back discards a shape', async () => {
  await openEditor();

  dragFinger({ x: 150, y: 200 });
  await pressButton('Back');

  expect(await screen.findByText('Your markup has not been saved.')).toBeOnTheScreen();
});

it('keeps the shapes after a failed save', async () => {
  const { services, job } = await openEditor();
  dragFinger({ x: 150, y: 200 });
  const getFreeByteCount = jest.spyOn(services.fileSystem, 'getFreeByteCount').mockResolvedValue(0);

  await pressButton('Save');
  await screen.findByRole('alert');
  getFreeByteCount.mockRestore();

  expect(await saveAndReadMarkup(job)).toMatchObject([{ type: 'arrow' }]);
});
