const ENGLISH = `a about above after again all also am an and any anyone anything are as at be because been before being
  below between both but by can could did do does doing done during each else for from further get gets got had has have
  having he her here hers him his how i if in into is it its itself just many may me might more most much must my no nor
  not of off on once only or other our ours out over own please same shall she should so some such than that the their
  theirs them then there these they this those through to too under until up upon us very was we were what when where
  whether which while who whom whose why will with would you your yours`;

const RUSSIAN = `а без бы был была были было быть в вам вас во вот все всех вы где да для до его ее ей если есть еще же за
  зачем и из или им их к как какая какие какое какой ко когда кто куда ли мне мной может можно мой мы на над надо нам
  нас наш не него нее нет ни них но ну нужно о об он она они оно от по под после почему при про с сколько со так также
  там то того тоже только ты у уже чего чем через что чтобы эта эти это этого этой этом этот я`;

/** Folded words that say little of a subject. A document must still have them, but they do not affect its rank. */
export const STOP_WORDS = new Set(`${ENGLISH} ${RUSSIAN}`.split(/\s+/));
