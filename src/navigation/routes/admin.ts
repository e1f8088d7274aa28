import { canAdminister, isSysAdmin } from '../../../domain';
import { DataTableRows } from '../../screens/admin/DataTableRows';
import { DataTableForm, DataTables } from '../../screens/admin/DataTables';
import { DirectoryForm, Directories } from '../../screens/admin/Directories';
import { LayerImport } from '../../screens/admin/LayerImport';
import { LayerForm, Layers } from '../../screens/admin/Layers';
import { OrganizationForm, Organizations } from '../../screens/admin/Organizations';
import { TaskFieldForm, TaskFields } from '../../screens/admin/TaskFields';
import { UserForm, Users } from '../../screens/admin/Users';
import type { RouteDefs } from '../routeDef';

/** Without an id, the form makes a new record. */
type FormParams = { id?: string } | undefined;

export type AdminParams = {
  DataTables: undefined;
  DataTableForm: FormParams;
  DataTableRows: { id: string };
  Directories: undefined;
  DirectoryForm: FormParams;
  Layers: undefined;
  LayerForm: FormParams;
  LayerImport: FormParams;
  Organizations: undefined;
  OrganizationForm: FormParams;
  TaskFields: undefined;
  TaskFieldForm: FormParams;
  Users: undefined;
  UserForm: FormParams;
};

export const adminRoutes: RouteDefs<AdminParams> = {
  DataTables: {
    component: DataTables,
    title: 'Data Tables',
    path: 'settings/data-tables',
    allowed: canAdminister,
  },
  DataTableForm: {
    component: DataTableForm,
    title: 'Data table',
    path: 'settings/data-tables/edit',
    allowed: canAdminister,
  },
  DataTableRows: {
    component: DataTableRows,
    title: 'Table rows',
    path: 'settings/data-tables/:id/rows',
    allowed: canAdminister,
  },
  Directories: {
    component: Directories,
    title: 'Directories',
    path: 'settings/directories',
    allowed: canAdminister,
  },
  DirectoryForm: {
    component: DirectoryForm,
    title: 'Directory',
    path: 'settings/directories/edit',
    allowed: canAdminister,
  },
  Layers: { component: Layers, title: 'Layers', path: 'settings/layers', allowed: canAdminister },
  LayerForm: { component: LayerForm, title: 'Layer', path: 'settings/layers/edit', allowed: canAdminister },
  LayerImport: {
    component: LayerImport,
    title: 'Import GeoJSON',
    path: 'settings/layers/import',
    allowed: canAdminister,
  },
  Organizations: {
    component: Organizations,
    title: 'Organizations',
    path: 'settings/organizations',
    allowed: isSysAdmin,
  },
  OrganizationForm: {
    component: OrganizationForm,
    title: 'Organization',
    path: 'settings/organizations/edit',
    allowed: isSysAdmin,
  },
  TaskFields: {
    component: TaskFields,
    title: 'Task fields',
    path: 'settings/task-fields',
    allowed: canAdminister,
  },
  TaskFieldForm: {
    component: TaskFieldForm,
    title: 'Task field',
    path: 'settings/task-fields/edit',
    allowed: canAdminister,
  },
  Users: { component: Users, title: 'Users', path: 'settings/users', allowed: canAdminister },
  UserForm: { component: UserForm, title: 'User', path: 'settings/users/edit', allowed: canAdminister },
};
