import { today } from '@tea-grower/domain/calendar';
import { rainfallOf } from '@tea-grower/domain/weather';
import { StyleSheet, View } from 'react-native';
import Empty from '../../components/Empty';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useT } from '../../i18n';
import theme from '../../themes';
import useForecast from './useForecast';

const ICONS = {
  dry: 'weather-sunny',
  showers: 'weather-partly-rainy',
  heavy: 'weather-pouring',
  unknown: 'help',
};

/** The week's weather at a position, with the time that it dates from. */
const Forecast = ({ position }) => {
  const t = useT();
  const { forecast, problem, renew } = useForecast(position);
  const figure = (value, places = 0) => ({
    value: value === null ? '–' : t.number(value, 0, places),
  });
  const failure = problem && (
    <Notice
      tone={forecast ? 'waiting' : 'error'}
      title={forecast && t('weather.kept')}
      message={t.problem(problem)}
      action={{ label: t('common.retry'), onPress: renew }}
    />
  );
  if (!forecast) return failure || <Empty loading />;

  return (
    <>
      {failure}
      {forecast.sample && <Notice message={t('weather.sample')} />}
      <View>
        <Text color='muted'>{t('weather.asOf', { time: t.dateTime(forecast.fetchedAt) })}</Text>
        {forecast.days.map((day) => (
          <Row
            key={day.date}
            flush
            icon={ICONS[rainfallOf(day)]}
            title={day.date === today() ? t('common.today') : t.weekday(day.date)}
            subtitle={t.shortDay(day.date)}
            figure={t('weather.high', figure(day.maxTempC))}
            caption={t('weather.low', figure(day.minTempC))}
          >
            <View style={styles.measures}>
              <Text style={styles.measure}>{t('weather.rain', figure(day.rainMm, 1))}</Text>
              <Text style={styles.measure}>{t('weather.wind', figure(day.windKmh))}</Text>
            </View>
          </Row>
        ))}
      </View>
      {forecast.source && (
        <Text variant='small' color='muted'>
          {t('weather.credit', { source: forecast.source })}
        </Text>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  measures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.space.lg },
  measure: { maxWidth: '100%' },
});

export default Forecast;
