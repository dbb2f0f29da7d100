import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../testing/app';
import { openOffice } from '../../../testing/office';

test('on a phone, a report draws its charts, and a tile opens its tasks', async () => {
  const { admin } = await openOffice();
  const [project] = await admin.all('/projects');
  for (const [title, dueAt] of [
    ['Early', '2100-01-01T00:00:00Z'],
    ['Tardy', '2020-01-01T00:00:00Z'],
  ]) {
    const task = await admin.post('/tasks', {
      projectId: project.id,
      title,
      dueAt,
      assigneeType: 'user',
      assigneeId: admin.id,
    });
    await admin.patch(`/tasks/${task.id}`, { status: 'done' });
  }
  await renderApp('/reports', admin);

  const charts = await screen.findAllByLabelText(/^Chart: /);
  expect(charts).toHaveLength(2);
  for (const chart of charts) fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 280, height: 160 } } });
  expect(screen.getByText('50% (1 of 2)')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('On-time rate'));
  expect(await screen.findByText('Tardy')).toBeOnTheScreen();
});
