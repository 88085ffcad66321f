import type { Feature } from './feature';

export const healthRoutes: Feature = ({ open }, { pool }) => {
  open.get('/health', async (_request, response) => {
    await pool.query('select 1');
    response.json({ ok: true });
  });
};
