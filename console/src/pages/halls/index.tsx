import {Route} from 'react-router';
import {CorrectionsPage} from './CorrectionsPage.tsx';
import {HallPage, NewHallPage} from './HallPage.tsx';
import {HallsPage} from './HallsPage.tsx';
import {ImportPage} from './ImportPage.tsx';
import {PosterPage} from './PosterPage.tsx';
import './halls.css';

/** The routes under `halls` and `corrections`. */
export const hallRoutes = (
  <>
    <Route path="halls" element={<HallsPage />} />
    <Route path="halls/new" element={<NewHallPage />} />
    <Route path="halls/import" element={<ImportPage />} />
    <Route path="halls/:id" element={<HallPage />} />
    <Route path="halls/:id/poster" element={<PosterPage />} />
    <Route path="corrections" element={<CorrectionsPage />} />
  </>
);
