import type { Directory } from '../../../domain';
import { DirectoryItems } from '../../components/admin/DirectoryItems';
import { NameField } from '../../components/admin/NameField';
import { RecordForm } from '../../components/admin/RecordForm';
import { RecordList } from '../../components/admin/RecordList';
import { directoryProblems } from '../../services/setupChecks';
import { formatAmount, formatCount } from '../../utils/format';

const BLANK: Pick<Directory, 'name' | 'items'> = { name: '', items: [] };

function describe({ items }: Directory): string {
  const inactive = items.filter(({ active }) => !active).length;
  const offered = formatCount(items.length - inactive, 'item');
  return inactive > 0 ? `${offered} · ${formatAmount(inactive)} inactive` : offered;
}

export function Directories() {
  return <RecordList entity="directory" describe={describe} />;
}

export function DirectoryForm() {
  return (
    <RecordForm
      entity="directory"
      blank={BLANK}
      check={(values) => directoryProblems(values)}
      deleteWarning="Finished tasks keep the items that were chosen. This cannot be undone."
    >
      {(form) => (
        <>
          <NameField form={form} />
          <DirectoryItems
            items={form.values.items}
            problems={form.problems}
            mark={form.mark}
            onChange={(items) => form.set({ items })}
          />
        </>
      )}
    </RecordForm>
  );
}
