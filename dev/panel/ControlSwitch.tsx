import { SwitchRow } from '@/components';
import { useControlMutation } from './controlQueries';

interface Props {
  title: string;
  subtitle?: string;
  value: boolean;
  method: 'PUT' | 'PATCH';
  path: string;
  /** The boolean field of the resource at `path`. */
  field: string;
}

export function ControlSwitch({ method, path, field, ...rowProps }: Props) {
  const { sendRequest, isPending } = useControlMutation();
  return (
    <SwitchRow
      {...rowProps}
      isPending={isPending}
      onChange={(value) => sendRequest({ method, path, body: { [field]: value } })}
    />
  );
}
