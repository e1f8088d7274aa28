import type { RecordOf } from '../../../domain';

/** What an administrator manages, each with the routes of its list and its form. */
export const SECTIONS = {
  user: {
    list: 'Users',
    form: 'UserForm',
    title: 'Users',
    icon: 'account-group-outline',
    purpose: 'People, roles and personal links',
  },
  layer: {
    list: 'Layers',
    form: 'LayerForm',
    title: 'Layers',
    icon: 'layers-outline',
    purpose: 'Kinds of map objects and their attributes',
  },
  dataTable: {
    list: 'DataTables',
    form: 'DataTableForm',
    title: 'Data Tables',
    icon: 'table',
    purpose: 'A layer’s objects under chosen columns',
  },
  directory: {
    list: 'Directories',
    form: 'DirectoryForm',
    title: 'Directories',
    icon: 'format-list-bulleted',
    purpose: 'The items that choice fields offer',
  },
  fieldDef: {
    list: 'TaskFields',
    form: 'TaskFieldForm',
    title: 'Task fields',
    icon: 'form-textbox',
    purpose: 'What workers fill in on a task',
  },
  organization: {
    list: 'Organizations',
    form: 'OrganizationForm',
    title: 'Organizations',
    icon: 'domain',
    purpose: 'Access, and which one you work in',
  },
} as const;

export type Managed = keyof typeof SECTIONS;

export const nameOf = (record: RecordOf[Managed]): string => ('label' in record ? record.label : record.name);
