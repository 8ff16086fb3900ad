import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { App } from '../../src/app/App';
import { createServices } from '../../src/usecases/createServices';
import { changeAppState } from '../appState';
import { buildTimetable } from '../builders';
import { pressButton } from '../editorDriver';
import { createFakeClients } from '../fakes';
import { launchApp, renderApp } from '../renderApp';

describe('launch', () => {
  it('shows a loading state until storage is read', () => {
    const clients = createFakeClients();
    clients.keyValueStore.listKeys = () => new Promise(() => {});

    render(<App services={createServices(clients)} />);

    expect(screen.getByRole('progressbar', { name: 'Loading your timetables' })).toBeOnTheScreen();
  });

  it('opens on the switcher when no timetable was opened before', async () => {
    await renderApp();

    expect(screen.getByRole('heading', { name: 'Timetables' })).toBeOnTheScreen();
  });

  it('opens on the last opened timetable', async () => {
    const lastOpened = buildTimetable({ name: 'Family' });

    await renderApp({ timetables: [buildTimetable(), lastOpened], settings: { lastOpenedTimetableId: lastOpened.id } });

    expect(screen.getByRole('heading', { name: 'Family' })).toBeOnTheScreen();
  });

  it('loads the timetables on Retry after storage could not be read', async () => {
    const clients = createFakeClients({ timetables: [buildTimetable({ name: 'Family' })] });
    clients.keyValueStore.failures.listKeys = true;
    await launchApp(clients);

    clients.keyValueStore.failures.listKeys = false;
    await pressButton('Retry');

    expect(await screen.findByRole('heading', { name: 'Family' })).toBeOnTheScreen();
  });

  it('applies the stored theme to native controls', async () => {
    const { clients } = await renderApp({ settings: { theme: 'dark' } });

    expect(clients.deviceSettings.setColorScheme).toHaveBeenLastCalledWith('dark');
  });
});

describe('a failed write', () => {
  const renderAfterFailedWrite = async () => {
    const { clients, settingsService } = await renderApp();
    clients.keyValueStore.failures.writes = true;
    await act(async () => settingsService.updateSettings({ weekStart: 0 }));
    return clients.keyValueStore.failures;
  };

  it('keeps its banner while retries fail', async () => {
    await renderAfterFailedWrite();

    await pressButton('Retry');

    expect(screen.getByRole('alert')).toHaveTextContent('Your latest changes aren’t saved');
  });

  it('removes its banner when a retry succeeds', async () => {
    const failures = await renderAfterFailedWrite();

    failures.writes = false;
    await pressButton('Retry');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('is retried when the app returns to the foreground', async () => {
    const failures = await renderAfterFailedWrite();

    failures.writes = false;
    await changeAppState('active');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('a rendering error', () => {
  const renderCrashedGrid = async () => {
    const app = await renderApp({ timetables: [buildTimetable()] });
    const timetable = app.getOpenTimetable();
    jest.spyOn(console, 'error').mockImplementation(() => {});
    // React throws when it renders an object as text.
    await act(async () => app.timetableStore.setState({ timetables: [{ ...timetable, name: {} as string }] }));
    await act(async () => app.timetableStore.setState({ timetables: [timetable] }));
    return app;
  };

  it('offers a way back to the switcher', async () => {
    await renderCrashedGrid();

    await pressButton('Back to timetables');

    expect(screen.getByRole('heading', { name: 'Timetables' })).toBeOnTheScreen();
  });

  it('is announced', async () => {
    await renderCrashedGrid();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Something went wrong');
  });

  it('is recorded in the diagnostics', async () => {
    const { diagnosticsService } = await renderCrashedGrid();

    expect(diagnosticsService.store.getState()).toEqual([expect.objectContaining({ operation: 'render' })]);
  });
});
