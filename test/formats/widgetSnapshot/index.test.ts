import { createWidgetSnapshot } from '../../../src/formats/widgetSnapshot';
import snapshotFixture from '../../fixtures/widgets/snapshot.json';
import { SNAPSHOT_SOURCE } from '../../fixtures/widgets/snapshotSource';

test('the fixture that the native tests read is what the app generates', () => {
  expect(createWidgetSnapshot(SNAPSHOT_SOURCE)).toEqual(snapshotFixture);
});
