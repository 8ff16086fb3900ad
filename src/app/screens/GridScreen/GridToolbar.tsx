import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import type { WeekView } from '../../../entities/weekView';
import type { Result } from '../../../usecases/result';
import { useServices } from '../../contexts/ServiceContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useTimetableStore } from '../../hooks/useTimetableStore';
import { DisplayToggle } from './DisplayToggle';
import { ToolbarButton } from './ToolbarButton';
import { ZoomButton } from './ZoomSheet/ZoomButton';

const announceStep = (verb: string, result: Result<string>): void =>
  AccessibilityInfo.announceForAccessibility(result.ok ? `${verb}: ${result.value}` : result.message);

type Props = { view: WeekView; onAdd: () => void };

export const GridToolbar = ({ view, onAdd }: Props): ReactElement => {
  const { colors } = useTheme();
  const { editService } = useServices();
  const canUndo = useTimetableStore((state) => state.history.undoStack.length > 0);
  const canRedo = useTimetableStore((state) => state.history.redoStack.length > 0);
  const { timetable } = view;
  const { id, locked } = timetable;

  return (
    <View role="toolbar" style={[styles.toolbar, { borderColor: colors.divider }]}>
      <ToolbarButton
        icon="undo"
        label="Undo"
        isDisabled={locked || !canUndo}
        onPress={() => announceStep('Undone', editService.undo())}
      />
      <ToolbarButton
        icon="redo"
        label="Redo"
        isDisabled={locked || !canRedo}
        onPress={() => announceStep('Redone', editService.redo())}
      />
      <ToolbarButton
        icon={locked ? 'lockFilled' : 'lockOpen'}
        label={locked ? 'Locked' : 'Lock'}
        isActive={locked}
        onPress={() => editService.setOptions(id, { locked: !locked })}
      />
      <DisplayToggle timetable={timetable} />
      <ZoomButton view={view} />
      <ToolbarButton icon="add" label="Add" isDisabled={locked} onPress={onAdd} />
    </View>
  );
};

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', borderTopWidth: 1 },
});
