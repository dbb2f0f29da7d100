export default {
  changeName: 'Изменить имя',
  changePassword: 'Сменить пароль',
  currentPassword: 'Текущий пароль',
  passwordChanged: 'Пароль изменён. На других устройствах нужно войти заново.',
  appearance: 'Оформление',
  language: 'Язык',
  theme: 'Тема',
  themes: { system: 'Как на устройстве', light: 'Светлая', dark: 'Тёмная' },
  signOut: 'Выйти',
  signOutTitle: 'Выйти из учётной записи?',
  signOutMessage: 'Сохранённые списки, скачанные файлы и напоминания будут удалены с этого устройства.',
};
