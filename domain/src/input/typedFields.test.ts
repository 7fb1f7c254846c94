import { describe, expect, it } from 'vitest';
import { hasCardCheckDigit } from './identifiers';
import * as fields from './typedFields';

/** Each row is an expected value or issue, followed by the texts that must produce it. */
const FIELD_CASES = {
  phone: {
    schema: fields.phoneSchema,
    accepted: [
      [
        '+8613912345678',
        '139 1234 5678',
        '139-1234-5678',
        '１３９１２３４５６７８',
        '013912345678',
      ],
      ['+8613912345678', '(+86) 13912345678', '8613912345678', '0086 139 1234 5678'],
      ['+8613912345678', '\u202D139 1234 5678\u202C', 'tel:+8613912345678', '手机：13912345678'],
      ['+8613912345678', '李四 13912345678', '13912345678（微信同号）', '幺三九幺二三四五六七八'],
    ],
    refused: [
      ['phone_too_short', '1391234567', '+86 139', '张三1391234567', '1391234567张三'],
      ['phone_too_long', '139123456789', '13912345678 13712345678'],
      ['phone_not_mobile', '0755-26001234', '+1 391 234 5678', '+852 9123 4567', '12345678901'],
      ['phone_not_mobile', '139****5678', '1.39123E+10', '139I2345678'],
    ],
  },
  signInCode: {
    schema: fields.signInCodeSchema,
    accepted: [['042917', '042 917', '０４２９１７', '【驼铃】验证码 042917 5分钟内有效']],
    refused: [['code_malformed', '04291', '0429171', '042917 或 553201']],
  },
  idNumber: {
    schema: fields.idNumberSchema,
    accepted: [
      ['44060519880316108X', '44060519880316108x', '440605 19880316 108Ｘ', '44060519880316108×'],
      ['44060519880316108X', '身份证号：44060519880316108X', "'44060519880316108X"],
    ],
    refused: [
      ['id_number_length', '440605880316108', '440605********107X', '4.40605E+17'],
      ['id_number_birth_date', '44060519890229107X', '44060509880316108X'],
      ['id_number_check_digit', '440605198803161081'],
    ],
  },
  legalName: {
    schema: fields.legalNameSchema,
    accepted: [
      ['林海', '林 海', '\u3000林海\n', '姓名：林海', '林海。'],
      ['艾力·吐尔逊', '艾力.吐尔逊', '艾力 • 吐尔逊', '艾力・吐尔逊'],
      ['刘𪚔', '刘𪚔'],
      ["José M O'Neil", 'José M. O’Neil'],
    ],
    refused: [
      ['legal_name_malformed', '林', '林海1', '林*海', '林海😀', '·林海', '艾力··吐尔逊'],
      ['name_too_long', '林'.repeat(61)],
    ],
  },
  plate: {
    schema: fields.plateSchema,
    accepted: [
      [
        '鲁Q5271A',
        '鲁q·5271a',
        '鲁 Q-5271A',
        '鲁Ｑ５２７１Ａ',
        '魯Q5271A',
        '车牌号：鲁Q5271A（黄）',
      ],
      ['苏E52718D', '苏E 52718D'],
      ['沪AF52718', '沪A.F52718'],
      ['冀J527C挂', '冀J527C 掛'],
    ],
    refused: [
      ['plate_no_province', 'Q5271A', '山Q5271A', '·'],
      ['plate_has_i_or_o', '鲁Q527O1', '鲁Qi5271'],
      ['plate_malformed', '鲁Q5271', '鲁Q527188', '鲁527188', '鲁Q52718挂', '鲁Q52718 鲁Q527C挂'],
    ],
  },
  cardNumber: {
    schema: fields.cardNumberSchema,
    accepted: [
      ['6200000000000005', '6200 0000 0000 0005', '6200-0000-0000-0005', '６２００000000000005'],
      ['6200000000000005', '卡号：6200000000000005', '工商银行 6200000000000005 林海'],
    ],
    refused: [
      ['card_too_short', '6200 0000 0000 005'],
      ['card_too_long', '6200 0000 0000 0000 0005'],
      ['card_not_digits', '6200 **** **** 0005', '6.2E+15', '620000000000000005O'],
    ],
  },
  price: {
    schema: fields.typedPriceSchema,
    accepted: [
      [
        3800,
        '￥3,800',
        '３８００元',
        '3，800',
        '3 800',
        '3800.00',
        '3,800.00',
        '3800。',
        'RMB 3800',
      ],
      [3800, '3800块钱', '3800元整', '运费：3800', '3800/车', '3800一趟', '3800左右', 'CN¥3800'],
      [3800, '3千8', '3.8k', '3K8', '三千八', '三千八百', '叁仟捌佰元整', '0.38万'],
      [11_000, '1.1万', '1万1', '1.1W', '一万一', '一万一千', '1万1000', '一点一万'],
      [10_500, '一万零五百', '1.05万'],
      [2050, '两千零五十'],
      [105, '一百零五'],
      [125_000, '十二万五', '12万5', '十二点五万'],
      [50, '50'],
      [200_000, '20万'],
    ],
    refused: [
      ['not_whole_yuan', '3800.5', '3800块5', '3800元5角', '3.8'],
      ['ambiguous_separator', '3.800', '38,00', '3,8000', '1,5万'],
      ['number_not_exact', '3800-4000', '3千到4千', '三四千', '3000多', '几千', '3800+'],
      ['price_per_unit', '120/吨', '120元一吨', '120 per tonne'],
      ['not_an_amount', '4e3', '0x100', '$3800', '面议', '38 00', '3800 4000', '38OO', 'Infinity'],
      ['not_an_amount', '1万25', '1万05', '1.5万2', '3千4千', '元', '万'],
      ['price_too_low', '49', '-3800', '0'],
      ['price_too_high', '200001', '21万'],
      ['required', '', '\u3000'],
      ['pasted_text_too_long', '1'.repeat(2001)],
    ],
  },
  cargoValue: {
    schema: fields.typedCargoValueSchema,
    accepted: [[1_000_000, '100万', '一百万', '1,000,000', '货值约100w']],
    refused: [['cargo_value_too_high', '100.01万', '一百二十万', '1亿']],
  },
  withdrawalAmount: {
    schema: fields.typedWithdrawalAmountSchema,
    accepted: [[10, '10', '十元']],
    refused: [['withdrawal_too_low', '9']],
  },
  weight: {
    schema: fields.typedWeightSchema,
    accepted: [
      [
        28,
        '28吨',
        '28 T',
        '28 tons',
        '28噸',
        '28顿',
        '二十八吨',
        '约28吨',
        '28吨左右',
        '重量：28吨',
      ],
      [28, '28000kg', '28,000 KG', '2.8万公斤', '5万6千斤', '28.000'],
      [2.5, '２。５', '2,5', '2·5', '2吨5', '两吨半', '二点五吨'],
      [0.5, '.5', '半吨', '0,500', '500千克', '一千斤'],
      [100, '100'],
    ],
    refused: [
      ['ambiguous_separator', '2,500', '2 500', '2.500kg'],
      [
        'number_not_exact',
        '28-30',
        '28吨~30吨',
        '20多吨',
        '20吨以上',
        '十几吨',
        '三四吨',
        '二十七八吨',
      ],
      ['not_a_number', '28方', '2 5', '2.5.1', '2吨50', '2.5吨5', '5²', '28吨30方', '吨', '吨5'],
      ['weight_not_positive', '0吨', '-5', '−5'],
      ['weight_too_high', '100.001', '28000'],
    ],
  },
  volume: {
    schema: fields.typedVolumeSchema,
    accepted: [[45, '45方', '45个方', '45立方米', '45m³', '45㎥', '45 M3', '45CBM', '四十五方']],
    refused: [
      ['not_a_number', '45㎡', '45平方', '45吨', '3*3*5'],
      ['volume_out_of_range', '0', '501'],
    ],
  },
  truckLength: {
    schema: fields.typedTruckLengthSchema,
    accepted: [
      [6.8, '6米8', '6.8米', '6,8', '6m8', '六米八', '6.8 Metres', '680cm', '6800mm', '车长6.8米'],
      [13.75, '13米75'],
      [17.5, '17米5', '十七米五', '17米半'],
    ],
    refused: [
      ['number_not_exact', '6.8-9.6米', '6米8或9米6'],
      ['not_a_number', '6.8米5', '9㎡', '40尺'],
      ['length_out_of_range', '68', '1'],
    ],
  },
};

function expandRows(rows) {
  return rows.flatMap(([expected, ...texts]) => texts.map((text) => [text, expected]));
}

describe.each(Object.entries(FIELD_CASES))('%s', (_field, { schema, accepted, refused }) => {
  it.each(expandRows(accepted))('reads %j as %j', (text, value) => {
    expect(fields.parseField(schema, text)).toEqual({ ok: true, value });
  });

  it.each(expandRows(refused))('refuses %j with %s', (text, issue) => {
    expect(fields.parseField(schema, text)).toEqual({ ok: false, issue });
  });
});

it('reads a blank optional field as null', () => {
  const schema = fields.allowBlank(fields.typedPriceSchema);
  expect(fields.parseField(schema, ' ')).toEqual({ ok: true, value: null });
});

it.each([
  ['6200000000000005', true],
  ['6200000000000050', false],
])('hasCardCheckDigit(%s) is %s', (cardNumber, expected) => {
  expect(hasCardCheckDigit(cardNumber)).toBe(expected);
});
