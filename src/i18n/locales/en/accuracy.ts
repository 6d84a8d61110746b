export const accuracy = {
  title: 'Accuracy',
  rowTitle: 'Accuracy of the tide',
  summary: {
    checked: 'Usually within {{time}} and {{height}} of official tables',
    timesOnly: 'Usually within {{time}} of official tables; heights not checked',
    fitted: 'Adjusted to an official table; not checked independently',
    unchecked: 'Not checked against official tables',
  },
  uncheckedAdvice:
    'The error here is unknown. Compare with an official table and allow a larger margin.',
  fittedAdvice: 'The figures below come from that same table, so they flatter the prediction.',
  difference: {
    title: 'Difference from official tables',
    usual: '19 tides in 20 were within',
    time: 'Time',
    height: 'Height',
    notChecked: 'Not checked',
    typical: 'Typical',
    largest: 'Largest',
    bias: 'On average',
    moreWater: '{{height}} more water than official',
    lessWater: '{{height}} less water than official',
    sample: 'Compared at {{eventCount}} high and low waters.',
    shortSample:
      'Compared at only {{eventCount}} high and low waters. On other dates, and at springs, the difference can be larger.',
  },
  methodTitle: 'How this tide is worked out',
  method: {
    gauge: 'From the records of an official tide gauge at or next to this place.',
    gauge_calibrated:
      'From official tide-gauge records at or near this place, then adjusted to Rijkswaterstaat’s table for one year and checked on another.',
    secondary:
      'Derived from neighbouring tide gauges, with the levels and the time difference that Shom publishes for this port.',
    secondary_without_et:
      'Derived from neighbouring tide gauges, with the levels that Shom publishes for this port. No time difference was available, so the times are less certain.',
    secondary_time_fitted:
      'Derived from neighbouring tide gauges, with the levels that Shom publishes for this port. The times were shifted to match one week of an official table.',
    interpolated: 'Interpolated between the tide gauges of Dunkerque and Cadzand.',
    secondary_from_published_extremes:
      'Scaled from the St Helier tide gauge to the highest and lowest tides published for this port, with no time difference.',
  },
  caveat: {
    river_flow: 'The level here also depends on river flow, which is not predicted.',
    flat_extremes:
      'High or low water here is flat or double, so its time can differ by hours while the height hardly does.',
    old_record: 'The gauge’s record is old, and the tide may have changed since.',
    unofficial_datum:
      'The mean level above chart datum is not an official figure. There may be less water than shown.',
  },
  weather: {
    title: 'Weather matters more',
    text: 'Predictions leave out wind and air pressure. At Vlissingen the sea is more than {{height}} below the prediction in 7% of hours.',
  },
  coverage: {
    title: 'Where the tides come from',
    points: 'Reference points',
    gauge: 'From official tide-gauge records',
    derived: 'Derived from neighbouring gauges',
    compared: 'Compared with official tables',
    footer:
      'Tides are computed on this device from up to {{constituentCount}} harmonic constituents. Most French points were compared over one week only. Each tide table links to the figures for its own point.',
  },
  credits: {
    title: 'Sources',
    text: 'TICON-4, EOT20, Shom (RAM, REFMAR), Rijkswaterstaat and NSGI. The predictions are Halftide’s own and are not official tide tables.',
  },
};
