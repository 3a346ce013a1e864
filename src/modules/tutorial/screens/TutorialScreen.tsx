import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import {
  Button,
  Screen,
  Text,
  useAnnouncement,
  useBackHandler,
  useBottomInset,
} from '@/components';
import { useAppDispatch } from '@/store/hooks';
import { markTutorialSeen } from '@/store/session/slice';
import { createThemedStyles, RADIUS, SIZE, SPACING } from '@/theme';

import { PlanArtwork } from '../components/PlanArtwork';
import { SwipeArtwork } from '../components/SwipeArtwork';
import { TreatArtwork } from '../components/TreatArtwork';

const SLIDES = [
  {
    artwork: <SwipeArtwork />,
    title: 'Find your people',
    text: 'Swipe right to send another newcomer a matcha. Swipe left to pass.',
  },
  {
    artwork: <TreatArtwork />,
    title: 'Swipe up: my treat',
    text: 'Offer to get the drinks and go to the top of their deck.',
  },
  {
    artwork: <PlanArtwork />,
    title: 'Make a plan',
    text: 'Pick a café, a time and a drink. One tap says “I’m in”. Always meet in public.',
  },
];

export function TutorialScreen(): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const bottomInset = useBottomInset();
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollView>(null);
  const [currentIndex, setCurrentIndex] = useState(0);
  const currentSlide = SLIDES[currentIndex];
  const isLastSlide = currentIndex === SLIDES.length - 1;

  useAnnouncement(currentSlide && `${currentSlide.title}. ${currentSlide.text}`);
  useBackHandler(currentIndex > 0, () => scrollToSlide(currentIndex - 1));

  function scrollToSlide(index: number): void {
    pagerRef.current?.scrollTo({ x: index * width, animated: !isMotionReduced });
  }

  function finishTutorial(): void {
    dispatch(markTutorialSeen());
  }

  return (
    <Screen>
      <View style={styles.header}>
        {!isLastSlide && <Button label="Skip" variant="plain" onPress={finishTutorial} />}
      </View>
      <ScrollView
        ref={pagerRef}
        testID="tutorial-pager"
        tabIndex={0}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {SLIDES.map(({ artwork, title, text }, index) => (
          <ScrollView
            key={title}
            aria-hidden={index !== currentIndex}
            style={{ width }}
            contentContainerStyle={styles.slide}
          >
            {artwork}
            <Text role="heading" variant="title" align="center" style={styles.title}>
              {title}
            </Text>
            <Text color="textSecondary" align="center" style={styles.text}>
              {text}
            </Text>
          </ScrollView>
        ))}
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: bottomInset + SPACING.lg }]}>
        <View
          accessible
          role="img"
          aria-label={`Slide ${currentIndex + 1} of ${SLIDES.length}`}
          style={styles.dots}
        >
          {SLIDES.map(({ title }, index) => (
            <View key={title} style={[styles.dot, index === currentIndex && styles.currentDot]} />
          ))}
        </View>
        <Button
          label={isLastSlide ? 'Done' : 'Next'}
          onPress={isLastSlide ? finishTutorial : () => scrollToSlide(currentIndex + 1)}
        />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { minHeight: SIZE.control, alignItems: 'flex-end' },
  slide: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  title: { marginTop: SPACING.lg },
  text: { maxWidth: 310 },
  footer: { gap: SPACING.xl, padding: SPACING.lg },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.full, backgroundColor: colors.border },
  currentDot: { width: 22, backgroundColor: colors.primary },
}));
