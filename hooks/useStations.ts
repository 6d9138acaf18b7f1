import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/contexts/RuntimeContext';
import { saveStation, type StationErrors, type StationInput } from '@/core/radio/stations';
import { deleteStation, listStations, upsertStation } from '@/database/radioStations';
import type { RadioStation } from '@/database/schema/radioStations';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useSaveAction } from './useSaveAction';
import { useUndoSnackbar } from './useUndoSnackbar';

interface StationActions {
  /** Resolves to the errors of invalid input. Rejects when the write fails. */
  submitStation: (input: StationInput) => Promise<StationErrors | null>;
  removeStation: (station: RadioStation) => void;
}

export function useStations(): RadioStation[] | undefined {
  return useDatabaseQuery({ queryKey: ['listStations'], topics: ['stations'], read: listStations });
}

export function useStationActions(): StationActions {
  const { t } = useTranslation();
  const { database, services } = useRuntime();
  const offerUndo = useUndoSnackbar();
  const save = useSaveAction();

  const restoreStation = (station: RadioStation): void =>
    void save('upsertStation', () =>
      database.runTransaction(['stations'], (session) => upsertStation(session, station)),
    );

  return {
    submitStation: (input) =>
      database.runTransaction(['stations'], (session) =>
        saveStation(session, input, services.scheduler.getTimeMs()),
      ),
    removeStation: (station) =>
      void save('deleteStation', async () => {
        await database.runTransaction(['stations'], (session) =>
          deleteStation(session, station.id),
        );
        offerUndo(t('common.deleted', { name: station.name }), () => restoreStation(station));
      }),
  };
}
