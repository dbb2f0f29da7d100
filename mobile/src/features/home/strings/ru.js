export default {
  greetings: {
    morning: 'Доброе утро, {{name}}',
    afternoon: 'Добрый день, {{name}}',
    evening: 'Добрый вечер, {{name}}',
  },
  searchDocuments: 'Поиск документов',
  tiles: {
    today: 'Задачи на сегодня',
    overdue: 'Просроченные задачи',
    meetings: 'Встречи на 7 дней',
    loans: 'Документы на руках',
  },
  requests: 'Заявки на выдачу',
  tasks: 'Мои ближайшие задачи',
  meetings: 'Ближайшие встречи',
  loans: 'На руках',
  firstSteps: {
    title: 'С чего начать',
    upload: 'Добавьте документы',
    groups: 'Создайте группы',
    invite: 'Пригласите коллег',
  },
  seeAll: 'Все',
  nothingWaiting: 'Срочных дел нет. Здесь появятся ваши задачи, встречи и взятые документы.',
};
