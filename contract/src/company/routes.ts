import { route } from '../api/route';
import { Staff } from './models';

export const companyRoutes = {
  company: {
    staff: route('member', 'GET', '/staff', 'Active staff and teams, by name').output(Staff),
  },
};
