import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { PermissionStatus } from '@/services/mediaIndex';

import type { DeviceProps } from './deviceProps';
import { Section } from './Section';
import { SelectRow } from './SelectRow';
import type { Permission } from '../browser/permissions';

const STATUS_LABELS: Record<PermissionStatus, string> = {
  undetermined: 'Not asked yet',
  granted: 'Allowed',
  denied: 'Denied once',
  blocked: 'Denied',
};

function PermissionRow({
  label,
  permission,
}: {
  label: string;
  permission: Permission;
}): ReactElement {
  return (
    <SelectRow
      label={label}
      value={useStore(permission.store).status}
      optionLabels={STATUS_LABELS}
      onChange={(status) => permission.store.setState({ status })}
    />
  );
}

export function PermissionsSection({ device: { permissions } }: DeviceProps): ReactElement {
  return (
    <Section title="Permissions">
      <PermissionRow label="Music and audio" permission={permissions.media} />
      <PermissionRow label="Microphone" permission={permissions.microphone} />
    </Section>
  );
}
